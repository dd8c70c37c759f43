import { buildApp, createContext } from './app.js';
import { parseProductionConfig } from './config.js';
import { listenUntilShutdown, runEntryPoint } from './lifecycle.js';
import { createChatCompletionsModel } from './model/chat-model.js';

runEntryPoint('The server did not start', async () => {
  const config = parseProductionConfig(process.env);
  const app = await buildApp(config, createContext(config, createChatCompletionsModel(config)));
  await listenUntilShutdown(app, config);
});
