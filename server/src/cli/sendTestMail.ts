import {DEFAULT_LANGUAGE} from '@nowish/contract';
import {loadMailConfig} from '../config';
import {createSmtpMailer} from '../mail/mailer';

/** Prints the relay's reply. A failure's message, which the command prints, quotes it too. */
export async function sendTestMail(address: string): Promise<void> {
  const config = loadMailConfig(process.env);
  const reply = await createSmtpMailer(config).sendMail({
    to: address,
    language: DEFAULT_LANGUAGE,
    subject: 'Nowish test mail',
    heading: 'Mail works',
    paragraphs: [`The server at ${config.publicUrl} sent this through its relay.`],
    footnote: 'Check that SPF, DKIM and DMARC pass in this mail’s Authentication-Results header.',
  });
  console.log(`The relay replied: ${reply}`);
}
