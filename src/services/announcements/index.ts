export type { Announcement } from './announcement';
export { announcements } from './catalogue';
