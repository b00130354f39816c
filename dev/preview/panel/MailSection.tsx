import { useEffect, useState, type ReactElement } from 'react';

const POLL_INTERVAL_MS = 1500;
const MAX_MESSAGE_COUNT = 4;

interface Message {
  to: string;
  subject: string;
  text: string;
}

export function MailSection(): ReactElement {
  const [messages, setMessages] = useState<Message[]>([]);
  useEffect(() => {
    const timer = setInterval(async () => {
      const response = await fetch('/control/mail');
      setMessages(await response.json());
    }, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  return (
    <section className="mailbox">
      <h2>Mailbox</h2>
      {messages.length === 0 && <p>Sign-in codes and reminders arrive here.</p>}
      {messages
        .slice(-MAX_MESSAGE_COUNT)
        .reverse()
        .map(({ to, subject, text }, index) => (
          <details key={messages.length - index} open={index === 0}>
            <summary>
              <strong>{subject}</strong> to {to}
            </summary>
            <p>{text}</p>
          </details>
        ))}
    </section>
  );
}
