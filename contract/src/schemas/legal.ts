import {z} from 'zod';

export const LEGAL_DOCUMENT_IDS = ['terms', 'privacy', 'safety'] as const;
export const legalDocumentIdSchema = z.enum(LEGAL_DOCUMENT_IDS);
export type LegalDocumentId = z.infer<typeof legalDocumentIdSchema>;

export const legalDocumentSchema = z.object({
  title: z.string(),
  sections: z.array(z.object({heading: z.string(), paragraphs: z.array(z.string())})),
});
export type LegalDocument = z.infer<typeof legalDocumentSchema>;

export const operatorSchema = z.object({name: z.string(), supportEmail: z.string()});
