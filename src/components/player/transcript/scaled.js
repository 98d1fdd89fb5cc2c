/**
 * A step of the type scale, at the reader's text size.
 * @type {(size: {fontSize: number, lineHeight: number}, scale: number) => typeof size}
 */
export const scaled = ({fontSize, lineHeight}, scale) => ({
  fontSize: Math.round(fontSize * scale),
  lineHeight: Math.round(lineHeight * scale),
});
