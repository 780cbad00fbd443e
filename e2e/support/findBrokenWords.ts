import type {Locator} from '@playwright/test';

/** Returns the words inside the visible matches of `locator` that span more than one line. */
export function findBrokenWords(locator: Locator) {
  return locator.filter({visible: true}).evaluateAll(elements =>
    elements.flatMap(element => {
      const brokenWords: string[] = [];
      const walker = document.createTreeWalker(element, NodeFilter.SHOW_TEXT);
      for (let node = walker.nextNode(); node; node = walker.nextNode())
        for (const {0: word, index} of node.textContent!.matchAll(/\p{L}+/gu)) {
          const range = new Range();
          range.setStart(node, index);
          range.setEnd(node, index + word.length);
          const lineTops = new Set(Array.from(range.getClientRects(), ({top}) => top));
          if (lineTops.size > 1) brokenWords.push(word);
        }
      return brokenWords;
    }),
  );
}
