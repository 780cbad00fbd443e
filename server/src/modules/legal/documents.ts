import {legalDocumentSchema, type LegalDocument, type LegalDocumentId} from '@nowish/contract';
import type {PublicRequestContext} from '../../context';
import {i18n} from '../../i18n';

export const DELETION_PATH = '/delete-account';

/** The single source of a legal text, for the app and for the public page. */
export function getLegalDocument(
  {config, language}: PublicRequestContext,
  documentId: LegalDocumentId,
): LegalDocument {
  const {operatorName, supportEmail, publicUrl} = config;
  return legalDocumentSchema.parse(
    i18n.t(`legal.${documentId}`, {
      lng: language,
      returnObjects: true,
      operatorName,
      supportEmail,
      deletionUrl: publicUrl + DELETION_PATH,
    }),
  );
}
