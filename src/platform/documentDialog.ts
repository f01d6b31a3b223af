import { errorCodes, isErrorWithCode } from '@react-native-documents/picker';

/** Resolves to null when the user dismisses the dialog, which the library reports as an error. */
export async function awaitDocumentDialog<Result>(dialog: Promise<Result>): Promise<Result | null> {
  try {
    return await dialog;
  } catch (error) {
    if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
      return null;
    }
    throw error;
  }
}
