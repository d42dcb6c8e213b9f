declare module '*.wav' {
  const assetId: number;
  export default assetId;
}

declare module 'country-flag-icons/string/3x2/*' {
  const svg: string;
  export default svg;
}
