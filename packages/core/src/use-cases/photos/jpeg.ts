import { DomainError } from '../../errors';
import { MAX_PHOTO_BYTES } from '../../model/photo';

// The start-of-image marker, and the first byte of the marker that follows it.
const JPEG_SIGNATURE = [0xff, 0xd8, 0xff];

/** Throws `payloadTooLarge` or `invalidPhoto` unless `content` is a JPEG within the size limit. */
export function requireJpeg(content: Uint8Array): void {
  if (content.length > MAX_PHOTO_BYTES) {
    throw new DomainError(
      'payloadTooLarge',
      `photo must be at most ${MAX_PHOTO_BYTES} bytes, received ${content.length}`,
    );
  }
  if (!JPEG_SIGNATURE.every((byte, index) => content[index] === byte)) {
    throw new DomainError('invalidPhoto', 'photo must start with the JPEG signature FF D8 FF');
  }
}
