export const jobService = (client) => ({
  list: (statuses, page) => client.get('/jobs', { params: { status: statuses.join(','), ...page } }),
  read: (id) => client.get(`/jobs/${id}`),
  accept: (id) => client.post(`/jobs/${id}/accept`, {}),
  decline: (id, reason) => client.post(`/jobs/${id}/decline`, { reason }),
  dismiss: (id) => client.post(`/jobs/${id}/dismiss`, {}),
});
