declare module '*.ttf' {
  /** An asset reference, which Skia's `useFont` loads. */
  const source: number;
  export default source;
}
