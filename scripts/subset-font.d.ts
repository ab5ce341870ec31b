// The package has no types.
declare module 'subset-font' {
  export default function subsetFont(
    font: Buffer,
    characters: string,
    options: { keepFeatures: string[]; preserveNameIds: number[] },
  ): Promise<Buffer>;
}
