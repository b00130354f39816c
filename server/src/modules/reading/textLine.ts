import type { BoxRotation, FieldReading, ImageBox } from '@vigenta/core';
import { getBoundingBox, getBoxCorners } from './geometry';

/** One printed row of a page. A row from a PDF's text layer has only `text`. */
export interface TextLine {
  /** The output of `normalizeText`. */
  text: string;
  /** Between 0 and 1, for each character of `text`. */
  confidences?: number[];
  position?: { characterBoxes: ImageBox[]; rotationDegrees: BoxRotation };
}

/** The characters of `line` from `startIndex` up to, and excluding, `endIndex`. */
export interface TextSpan {
  line: TextLine;
  text: string;
  startIndex: number;
  endIndex: number;
}

/** Converts to upper case and removes diacritics, which the recognition model often drops. */
export function normalizeText(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/\p{Mark}/gu, '')
    .toUpperCase();
}

export function splitTextLines(text: string): TextLine[] {
  return normalizeText(text)
    .split(/[\r\n]+/)
    .map((line) => ({ text: line.replace(/\s+/g, ' ').trim() }));
}

/** `pattern` needs the `g` flag. */
export function findSpans(line: TextLine, pattern: RegExp): TextSpan[] {
  return [...line.text.matchAll(pattern)].map(({ 0: text, index }) => ({
    line,
    text,
    startIndex: index,
    endIndex: index + text.length,
  }));
}

export function getPrecedingText({ line, startIndex }: TextSpan): string {
  return line.text.slice(0, startIndex);
}

/** Returns the lowest confidence of the span's letters and digits. Separators carry no value. */
export function getSpanConfidence({ line, startIndex, endIndex }: TextSpan): number {
  const confidences = (line.confidences ?? [])
    .slice(startIndex, endIndex)
    .filter((_, index) => /[A-Z\d]/.test(line.text.charAt(startIndex + index)));
  return Math.min(1, ...confidences);
}

export function createFieldReading<Value>(value: Value, span: TextSpan): FieldReading<Value> {
  if (!span.line.position) return { value };
  const { characterBoxes, rotationDegrees } = span.line.position;
  const corners = characterBoxes.slice(span.startIndex, span.endIndex).flatMap(getBoxCorners);
  return { value, box: getBoundingBox(corners), rotationDegrees };
}
