// The native picker speaks in instants of the device's zone, and forms in text without a zone.

export interface PickerValues {
  toDate(value: string): Date;
  fromDate(date: Date): string;
}

const twoDigits = (value: number): string => String(value).padStart(2, '0');

export const plainDates: PickerValues = {
  toDate(value) {
    if (!value) return new Date();
    const [year = 0, month = 1, day = 1] = value.split('-').map(Number);
    // Noon, since some zones skip midnight when their clocks change.
    return new Date(year, month - 1, day, 12);
  },
  fromDate: date =>
    `${date.getFullYear()}-${twoDigits(date.getMonth() + 1)}-${twoDigits(date.getDate())}`,
};

export const plainTimes: PickerValues = {
  toDate(value) {
    const now = new Date();
    const [hour, minute] = value ? value.split(':').map(Number) : [now.getHours(), 0];
    // Mid-January rather than today, when the clocks might skip this very hour.
    return new Date(now.getFullYear(), 0, 15, hour, minute);
  },
  fromDate: date => `${twoDigits(date.getHours())}:${twoDigits(date.getMinutes())}`,
};
