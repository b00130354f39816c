const FONT_FAMILY = "'Liberation Sans', Arial, Helvetica, sans-serif";

interface TextStyle {
  size: number;
  color?: string;
  weight?: 'normal' | 'bold';
  anchor?: 'start' | 'middle' | 'end';
}

export function renderSvg(width: number, height: number, content: string): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}"
    viewBox="0 0 ${width} ${height}" font-family="${FONT_FAMILY}">${content}</svg>`;
}

export function renderText(text: string, x: number, y: number, style: TextStyle): string {
  const { size, color = '#1B1B24', weight = 'normal', anchor = 'start' } = style;
  const escapedText = text.replaceAll('&', '&amp;').replaceAll('<', '&lt;');
  return `<text x="${x}" y="${y}" font-size="${size}" font-weight="${weight}" fill="${color}"
    text-anchor="${anchor}">${escapedText}</text>`;
}

export function renderRepeated(count: number, renderItem: (index: number) => string): string {
  return Array.from({ length: count }, (_, index) => renderItem(index)).join('');
}
