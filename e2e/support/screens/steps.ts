import { INDEX_KEY } from '../../../src/storage/keys';
import { copyText, fillField, getButton, openTab, pressButton } from '../controls';
import { chooseImportFile } from '../flows';
import { getChip } from '../gigList';
import type { Step } from './screenState';

/** Matches the start of the name, because the longest workspace appends to every text. */
export function tapButton(namePrefix: string): Step {
  return (page) => pressButton(page, new RegExp(`^${namePrefix}`));
}

export function tapControl(role: 'button' | 'checkbox' | 'radio' | 'switch', name: string): Step {
  return (page) => page.getByRole(role, { name, exact: true }).click();
}

export function tapChip(label: string): Step {
  return (page) => getChip(page, label).click();
}

export function tapCard(title: string): Step {
  return (page) => pressButton(page, new RegExp(title));
}

export function tapTab(name: Parameters<typeof openTab>[1]): Step {
  return (page) => openTab(page, name);
}

export function typeText(fieldName: string, text: string): Step {
  return (page) => fillField(page, fieldName, text);
}

export function searchGigs(query: string): Step {
  return (page) => page.getByLabel('Search gigs').fill(query);
}

/** Searches first, because the list mounts only its visible cards. */
export function openGig(title: string): Step {
  return async (page) => {
    await searchGigs(title)(page);
    // The cards move when the results render, and a press that spans the move is lost.
    await getButton(page, 'Order: Best match').waitFor();
    await tapCard(title)(page);
  };
}

export function scrollToHeading(name: string): Step {
  return (page) => page.getByRole('heading', { name }).evaluate((node) => node.scrollIntoView());
}

export function pastePitch(message: string): Step {
  return async (page) => {
    await copyText(page, message);
    await pressButton(page, 'Paste a pitch');
  };
}

export function importFile(content: string): Step {
  return (page) => chooseImportFile(page, Buffer.from(content));
}

export const failStorageWrites: Step = (page) =>
  page.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new DOMException('The quota is exceeded.', 'QuotaExceededError');
    };
  });

/** Makes the next render of an amount throw, and drops React's log of that one error. */
export const failNumberFormatting: Step = (page) =>
  page.evaluate(() => {
    const injectedError = new Error('Intl.NumberFormat.format is disabled by the test.');
    const logError = console.error;
    console.error = (...values) => {
      if (!values.includes(injectedError)) logError(...values);
    };
    Object.defineProperty(Intl.NumberFormat.prototype, 'format', {
      get: () => {
        throw injectedError;
      },
    });
  });

export const failDownloads: Step = (page) =>
  page.evaluate(() => {
    URL.createObjectURL = () => {
      throw new Error('URL.createObjectURL is disabled by the test.');
    };
  });

/** A save waits for a Web Lock, so it stays pending when no lock is granted. */
export const suspendSaves: Step = (page) =>
  page.evaluate(() => {
    navigator.locks.request = () => new Promise(() => {});
  });

export const restartWithCorruptIndex: Step = async (page) => {
  await page.getByLabel('Search gigs').waitFor();
  await page.evaluate((key) => localStorage.setItem(key, '{'), INDEX_KEY);
  await page.reload();
};
