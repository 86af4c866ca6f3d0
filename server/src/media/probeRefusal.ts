/** Why a file cannot be used. `code` is a key of `locales/*\/probe.json`, and `values` fill its blanks. */
export class MediaRefusal extends Error {
  readonly code;

  constructor(
    cause:
      | 'unsupported'
      | 'playlist'
      | 'stillImage'
      | 'damaged'
      | 'incomplete'
      | 'joined'
      | 'noPicture'
      | 'noSound'
      | 'codec'
      | 'dolbyVision'
      | 'tooLong'
      | 'tooLarge',
    readonly values: Record<string, string | number> = {},
  ) {
    super(`Refused media: ${cause}`);
    this.code = `probe:${cause}` as const;
  }
}
