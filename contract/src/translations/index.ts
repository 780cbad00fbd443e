import en from './en.json';

/** Error and validation messages. The app and the server merge them into their own translations. */
export const contractTranslations = {en};
