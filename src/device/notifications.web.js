export const areNoticesDenied = async () => window.Notification?.permission === 'denied';

export const askForNotices = async () => window.Notification?.requestPermission();

// Notices arrive only while the page is open, where a toast does the job.
export const showNotice = async () => false;
