export type { Announcement, Wording } from './announcement';
export { announcements } from './catalogue';
export * from './labels';
