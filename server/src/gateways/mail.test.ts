import Fastify from "fastify";
import { expect, it, onTestFinished, vi } from "vitest";
import { loadConfig } from "../config";
import { createCertificate, startSmtp } from "../testing";
import { createMailer } from "./mail";

const MAIL = { to: "me@example.com", subject: "Hello", paragraphs: ["Hello"], consoleLine: "Hello, console" };
const mailerWith = (env) => createMailer(loadConfig({ HOST: "0.0.0.0", ...env }), Fastify().log);

async function smtpWithCertificate(options?) {
  const certificate = await createCertificate();
  const smtp = await startSmtp(certificate, options);
  onTestFinished(() => Promise.all([smtp.close(), certificate.close()]));
  return smtp;
}

it("a local server without SMTP prints instead, and says so", async () => {
  const print = vi.spyOn(console, "log").mockImplementation(() => undefined);
  onTestFinished(() => print.mockRestore());
  const mailer = mailerWith({});
  await mailer.send(MAIL);
  expect([mailer.delivers, print.mock.calls]).toEqual([false, [["Hello, console"]]]);
});

it("nothing goes to a mail server whose certificate is not trusted", async () => {
  const smtp = await smtpWithCertificate();
  const mailer = mailerWith(smtp.env);

  await expect(mailer.verify()).rejects.toThrow(/self-signed/);
  await expect(mailer.send(MAIL)).rejects.toMatchObject({ code: "unavailable" });
  expect(smtp.mail).toEqual([]);
});

it("STARTTLS is used on loopback, where a relay takes no password without it", async () => {
  const smtp = await smtpWithCertificate({ startTls: true });
  await mailerWith(smtp.env).send(MAIL);
  expect(smtp.mail).toMatchObject([{ to: [MAIL.to] }]);
});

it.each([
  ["554 Relay access denied", "unavailable"],
  ["554 5.7.1 <me@example.com>: Relay access denied", "unavailable"],
  ["550 quota exceeded", "unavailable"],
  ["550 5.4.5 Daily user sending limit exceeded", "unavailable"],
  ["550 5.1.1 <care@example.com>: Sender address rejected: User unknown", "unavailable"],
  ["450 4.1.1 User unknown", "unavailable"],
  ["550 5.1.1 <sender@example.com>: Recipient address rejected", "invalid"],
  ["556 5.1.10 Domain does not accept mail", "invalid"],
  ["550 No such user here", "invalid"],
])("a relay's %j is %s", async (reply, code) => {
  const smtp = await startSmtp();
  onTestFinished(smtp.close);
  smtp.refuseWith(reply);
  await expect(mailerWith(smtp.env).send(MAIL)).rejects.toMatchObject({ code });
});
