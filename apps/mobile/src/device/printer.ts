// Hands a page to the system's print dialog, which can also save it as a PDF.
import { printAsync } from 'expo-print';

/** In points. iOS ignores the margins of `@page`, and Android ignores these. */
const MARGINS = { top: 51, bottom: 51, left: 45, right: 45 };

export async function printPage(html: string): Promise<void> {
  await printAsync({ html, margins: MARGINS }).catch((error: { code?: string }) => {
    // iOS reports a dialog that was closed as a failure.
    if (error.code !== 'ERR_PRINT_INCOMPLETE') throw error;
  });
}
