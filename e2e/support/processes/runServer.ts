// Usage: runServer.ts <database URL> <data directory> <preview directory>
// Sends its URL to the parent process, and exits when the parent disconnects.
import {seedDemoData} from '../../../dev/demo/seedDemoData';
import {createDevServer} from '../../../dev/launcher/devServer';
import {findAvailablePort} from '../../../dev/launcher/port';
import {registerBuiltPreview} from '../../../dev/launcher/previewPages';
import {LOOPBACK_ADDRESS} from '../../../dev/launcher/settings';

const [databaseUrl, dataDirectory, previewDirectory] = process.argv.slice(2);

process.on('disconnect', () => process.exit());
const port = await findAvailablePort(LOOPBACK_ADDRESS, 0);
const server = await createDevServer({databaseUrl, dataDirectory, host: LOOPBACK_ADDRESS, port});
if (process.env.E2E_DEMO_DATA) await seedDemoData(server.config, server.certificate.ca);
await registerBuiltPreview(server.app, previewDirectory);
await server.start();
process.send!(server.config.publicUrl);
