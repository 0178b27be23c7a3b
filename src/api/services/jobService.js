export const jobService = (client) => ({
  list: (statuses, page) => client.get('/jobs', { params: { status: statuses.join(','), ...page } }),
  read: (id) => client.get(`/jobs/${id}`),
  dismiss: (id) => client.post(`/jobs/${id}/dismiss`, {}),
});
