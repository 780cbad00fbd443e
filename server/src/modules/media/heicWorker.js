// JavaScript, because a worker thread does not use the TypeScript loader of its parent.
import decodeHeic from 'heic-decode';
import {move, transferableSymbol, valueSymbol} from 'piscina';

/** Transfers the pixels to the parent thread. Cloning them would make two copies of up to 200 MB. */
export default async function decodeAndTransfer(input) {
  const image = await decodeHeic(input);
  return move({[transferableSymbol]: [image.data.buffer], [valueSymbol]: image});
}
