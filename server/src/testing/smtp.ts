import { EventEmitter, once } from "node:events";
import { readFile } from "node:fs/promises";
import { text as readText } from "node:stream/consumers";
import { SMTPServer } from "smtp-server";
import type { TestCertificate } from "./certificate";
import { freePort } from "./programs";

export type TestSmtp = Awaited<ReturnType<typeof startSmtp>>;

/** A real mail server on loopback that wants a password, and has no mailbox named `unknown`. `env` points a server at it. */
export async function startSmtp(certificate?: TestCertificate, { startTls = false } = {}) {
  const port = await freePort();
  const mail: { to: string[]; text: string }[] = [];
  const unread = new Map<string, string>();
  const arrivals = new EventEmitter();
  const password = "p@ss word";
  let server: SMTPServer;
  let refusal: string | null = null;

  async function start() {
    server = new SMTPServer({
      ...(certificate && {
        secure: !startTls,
        cert: certificate.ca,
        key: await readFile(certificate.env.TLS_KEY_FILE),
      }),
      disabledCommands: startTls ? [] : ["STARTTLS"],
      allowInsecureAuth: !startTls,
      disableReverseLookup: true,
      closeTimeout: 1,
      onAuth: (auth, _session, done) =>
        auth.password === password ? done(null, { user: auth.username }) : done(new Error("Wrong password")),
      onRcptTo({ address }, _session, done) {
        const reply = address.startsWith("unknown@") ? `550 No mailbox ${address}` : refusal;
        done(reply ? Object.assign(new Error(reply.slice(4)), { responseCode: parseInt(reply) }) : undefined);
      },
      async onData(stream, session, done) {
        const message = { to: session.envelope.rcptTo.map(({ address }) => address), text: await readText(stream) };
        mail.push(message);
        unread.set(message.to[0]!, message.text);
        arrivals.emit("mail");
        done();
      },
    });
    // A sender that is killed resets its connection.
    server.on("error", (error) => arrivals.emit("fault", error));
    await new Promise<void>((resolve) => server.listen(port, "127.0.0.1", resolve));
  }
  const stop = () => new Promise<void>((resolve) => server.close(resolve));

  await start();
  return {
    env: {
      SMTP_URL: `${certificate && !startTls ? "smtps" : "smtp"}://mailer:${encodeURIComponent(password)}@127.0.0.1:${port}`,
      NODE_EXTRA_CA_CERTS: certificate?.env.TLS_CERT_FILE,
      MAIL_FROM: "Senior Pet Care <care@example.com>",
    },
    mail,
    /** Answers each recipient with this reply, such as "554 Relay access denied", until it is given null. */
    refuseWith: (reply: string | null) => void (refusal = reply),
    /** Waits for a message to this address that has not been read yet, and gives its code. */
    async codeFor(email: string): Promise<string> {
      while (!unread.has(email)) await once(arrivals, "mail");
      const code = /code is (\d+)/.exec(unread.get(email)!)![1]!;
      unread.delete(email);
      return code;
    },
    start,
    stop,
    close: stop,
  };
}
