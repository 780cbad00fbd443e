import {X509Certificate} from 'node:crypto';
import {mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {loadOrCreateCertificate} from '../launcher/certificate';

const directory = mkdtempSync(path.join(tmpdir(), 'nowish-certificate-'));
afterAll(() => rmSync(directory, {recursive: true}));

it('reuses the stored certificate until it does not cover the host', async () => {
  const certificate = await loadOrCreateCertificate(directory, 'localhost');
  expect(await loadOrCreateCertificate(directory, '10.0.2.2')).toEqual(certificate);

  const {ca, cert} = await loadOrCreateCertificate(directory, 'laptop.test');

  const leaf = new X509Certificate(cert);
  expect(leaf.checkHost('laptop.test')).toBe('laptop.test');
  expect(leaf.checkHost('localhost')).toBe('localhost');
  expect(leaf.verify(new X509Certificate(ca).publicKey)).toBe(true);
});
