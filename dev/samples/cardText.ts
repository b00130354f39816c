import type { IsoDate } from '@vigenta/core';
import moment from 'moment';
import { TITLE_COLOR } from './cardBackground';
import { renderText } from './svg';

export interface CardField {
  /** The EU field number as printed, such as `4b.`. */
  label: string;
  value: string;
  x: number;
  y: number;
}

/** `format` uses moment's tokens. */
export function formatCardDate(date: IsoDate, format: string): string {
  return moment.utc(date).format(format);
}

export function renderCardField({ label, value, x, y }: CardField): string {
  return (
    renderText(label, x, y, { size: 21, color: TITLE_COLOR }) +
    renderText(value.toUpperCase(), x + 42, y, { size: 26, weight: 'bold' })
  );
}
