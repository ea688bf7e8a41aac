import { createServer, type Server } from 'node:http';
import { basename } from 'node:path';
import { build } from 'esbuild';
import express, { type ErrorRequestHandler } from 'express';
import { z } from 'zod';
import { LOOPBACK } from '../listen';
import type { World } from '../world/world';
import { actions } from './actions';
import { describeWorld } from './state';

const answerError: ErrorRequestHandler = (error: Error, _request, response, _next) => {
  const message = error instanceof z.ZodError ? z.prettifyError(error) : error.message;
  response.status(400).json({ message });
};

export async function createWorkbench(world: World, appUrl: string): Promise<Server> {
  const page = await build({
    absWorkingDir: import.meta.dirname,
    entryPoints: ['page/index.html', 'page/main.tsx', 'page/main.css'],
    loader: { '.html': 'copy', '.ttf': 'file' },
    jsx: 'automatic',
    format: 'esm',
    bundle: true,
    minify: true,
    outdir: 'page',
    allowOverwrite: true,
    write: false,
  });

  const app = express();
  // The workbench hands out sessions, so a web page that points its own name here gets nothing.
  app.use((request, response, next) =>
    ['localhost', LOOPBACK].includes(request.hostname) ? next() : response.sendStatus(403),
  );
  // Browsers may deny storage to a frame from another host, and the app keeps its session there.
  app.get('/', (request, response, next) => {
    const { hostname } = new URL(appUrl);
    if (request.hostname === hostname) next();
    else response.redirect(`http://${hostname}:${request.socket.localPort}`);
  });
  for (const file of page.outputFiles) {
    const name = basename(file.path);
    app.get(name === 'index.html' ? '/' : `/${name}`, (_request, response) => {
      response.type(name).send(Buffer.from(file.contents));
    });
  }
  app.get('/state', async (_request, response) => {
    response.json(await describeWorld(world, appUrl));
  });
  for (const [name, action] of Object.entries(actions)) {
    app.post(`/actions/${name}`, express.json(), async (request, response) => {
      response.json({ result: await action(world, request.body) });
    });
  }
  return createServer(app.use(answerError));
}
