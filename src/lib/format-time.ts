import { format } from 'date-fns/format';

export const formatTime = (isoTime: string): string => format(new Date(isoTime), 'd MMM yyyy, HH:mm');
