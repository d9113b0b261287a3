// The server on the local network, and Expo told where to find it. Arguments go to `expo start`.
import {spawn} from 'node:child_process';
import {createRequire} from 'node:module';
import {networkInterfaces} from 'node:os';
import {runServer} from '@journal/server/runServer';
import {readSettings} from '@journal/server/settings';
import {runCommand, StartupError} from '@journal/server/StartupError';
import {lanAddressOf} from './lanAddressOf';

const EXPO_WEB_ORIGIN = 'http://localhost:8081';

await runCommand(async () => {
  const address = process.env.LAN_ADDRESS || lanAddressOf(networkInterfaces());
  if (!address) throw new StartupError("This computer is on no network. Join the phone's Wi-Fi, or set LAN_ADDRESS.");
  const {port} = await runServer(readSettings({CORS_ORIGINS: EXPO_WEB_ORIGIN, ...process.env, HOST: '0.0.0.0'}));
  const apiUrl = `http://${address}:${port}`;
  console.log(`The phone will find the server at ${apiUrl} (set LAN_ADDRESS if that is the wrong network).`);

  const expo = spawn(process.execPath, [createRequire(import.meta.url).resolve('expo/bin/cli'), 'start', ...process.argv.slice(2)], {
    cwd: 'app',
    stdio: 'inherit',
    env: {...process.env, API_URL: apiUrl, REACT_NATIVE_PACKAGER_HOSTNAME: address, EXPO_NO_TELEMETRY: '1'},
  });
  // Expo reads Ctrl+C as a key, so the server hears of it only here.
  expo.on('exit', (code) => {
    process.exitCode = code ?? 0;
    process.emit('SIGTERM');
  });
  process.on('exit', () => expo.kill());
});
