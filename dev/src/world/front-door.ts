import { createServer, type Server } from 'node:http';
import express from 'express';

/**
 * One address for the exported app and the server, so that the same export works on any port.
 * While there is no server, connections break as they would in an outage.
 */
export function createFrontDoor(behind: () => Server | undefined, webRoot?: string): Server {
  const files = webRoot ? express().use(express.static(webRoot)) : undefined;
  const isFile = (url = ''): boolean => /^\/($|\?|_expo\/|assets\/|favicon\.ico)/.test(url);

  return createServer((request, response) => {
    if (files && isFile(request.url)) files(request, response);
    else if (!behind()?.emit('request', request, response)) request.socket.destroy();
  }).on('upgrade', (request, socket, head) => {
    if (!behind()?.emit('upgrade', request, socket, head)) socket.destroy();
  });
}
