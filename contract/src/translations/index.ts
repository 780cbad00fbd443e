import en from './en.json';
import es from './es.json';
import pt from './pt.json';

/** Error and validation messages. The app and the server merge them into their own translations. */
export const contractTranslations = {en, es, pt};
