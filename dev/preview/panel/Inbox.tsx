import {SECOND_MS} from '@nowish/contract';
import type React from 'react';
import {useEffect, useState} from 'react';
import type {ReceivedMail} from '../../launcher/mailInbox';
import {listMail} from './connection';
import Section from './Section';

const MAX_VISIBLE_MAIL_COUNT = 30;

/** Returns the latest mail, newest first. */
function useMail(): ReceivedMail[] {
  const [mails, setMails] = useState<ReceivedMail[]>([]);
  const afterId = mails[0]?.id ?? 0;
  useEffect(() => {
    let isCurrent = true;
    async function fetchNewMail(): Promise<void> {
      // The request fails while the dev server is stopped, and the next one retries it.
      const newMails = await listMail({afterId}).catch(() => []);
      if (!isCurrent || newMails.length === 0) return;
      isCurrent = false;
      setMails(current => [...newMails.toReversed(), ...current].slice(0, MAX_VISIBLE_MAIL_COUNT));
    }
    const timer = setInterval(() => void fetchNewMail(), SECOND_MS);
    return () => {
      isCurrent = false;
      clearInterval(timer);
    };
  }, [afterId]);
  return mails;
}

export default function Inbox(): React.JSX.Element {
  const mails = useMail();
  const [openMail, setOpenMail] = useState<ReceivedMail | null>(null);
  return (
    <Section title="Mail inbox">
      {mails.length === 0 && (
        <p className="hint">
          Sign-in codes for any address arrive here. No mail leaves this machine.
        </p>
      )}
      <div className="entries">
        {mails.map(mail => (
          <button key={mail.id} className="entry" onClick={() => setOpenMail(mail)}>
            <strong>{mail.subject}</strong>
            <small>
              {mail.to} ·{' '}
              {new Date(mail.receivedAt).toLocaleTimeString([], {
                timeStyle: 'short',
                hourCycle: 'h23',
              })}
            </small>
          </button>
        ))}
      </div>
      {openMail && (
        <dialog
          className="mail"
          aria-label={openMail.subject}
          ref={dialog => dialog?.showModal()}
          onClose={() => setOpenMail(null)}>
          <form method="dialog" className="row">
            <strong>{openMail.subject}</strong>
            <button className="pill">Close</button>
          </form>
          <iframe
            title="Message"
            sandbox="allow-popups allow-popups-to-escape-sandbox"
            srcDoc={`${openMail.html ?? ''}<base target="_blank">`}
          />
        </dialog>
      )}
    </Section>
  );
}
