/** What the home-screen widget shows: the next ring, or null for "No alarm set". */
export type WidgetContent = {
  /** For example "Wednesday". */
  weekday: string;
  /** For example "07:00" or "7:00 AM". */
  time: string;
} | null;
