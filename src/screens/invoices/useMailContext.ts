import {useBooks} from '../../context/BooksContext';
import {usePlatform} from '../../context/PlatformContext';
import type {MailContext} from '../../services/invoices/shareDocument';

/** Returns what the services need to print and mail a document. */
export function useMailContext(): MailContext {
  const {files, pdf, sharing, locale} = usePlatform();
  return {files, pdf, sharing, directory: useBooks().directory, languageTag: locale.languageTag};
}
