// Gradle and Xcode run this before each build: checkBuildSettings.ts <android|ios> <settings file>
import {existsSync, readFileSync} from 'node:fs';
import {z} from 'zod';
import {readEnvFile} from '../server/src/envFile';
import {buildSettingsSchema} from '../src/platform/native/buildSettings';

const [platform, filePath] = z
  .tuple([z.enum(['android', 'ios']), z.string()])
  .parse(process.argv.slice(2));

const requiredKeySchema = z.string().min(1, 'is required: the Maps SDK throws without a key');

// Every value is compiled into the app, so an unknown name such as DATABASE_URL is an error.
const fileSchema = z.strictObject({
  ...buildSettingsSchema.shape,
  APP_LINK_HOST: z.hostname(),
  BUILD_NUMBER: z.string().regex(/^[1-9]\d{0,8}$/, 'must be a positive integer of 1 to 9 digits'),
  GOOGLE_MAPS_ANDROID_API_KEY: platform === 'android' ? requiredKeySchema : z.string(),
  GOOGLE_MAPS_IOS_API_KEY: platform === 'ios' ? requiredKeySchema : z.string(),
  APPLE_TEAM_ID: z.string(),
});

function findErrorMessages(): string[] {
  if (!existsSync(filePath)) return ['the file is missing; create it from .env.example'];
  const {error} = fileSchema.safeParse(readEnvFile(filePath));
  // react-native-config skips such a line on iOS. The class includes a byte order mark.
  const skippedName = /^[^\S\r\n]+(\w+)\s*=/m.exec(readFileSync(filePath, 'utf8'))?.[1];
  if (skippedName) return [`${skippedName} must start its line, with no indent or byte order mark`];
  return error?.issues.map(issue => [...issue.path, issue.message].join(' ')) ?? [];
}

for (const message of findErrorMessages()) {
  console.error(`error: ${filePath}: ${message}`);
  process.exitCode = 1;
}
