import type { FastifyInstance } from 'fastify';
import type { Context } from '../context';
import type { LiveHooks } from '../realtime/live-server';
import type { LiveServer } from '../realtime/socket';
import type { Route } from '../routes/route';
import type { Runnable } from '../services/jobs/job';

type Stop = () => void | Promise<void>;

/** One area of the product, as the server plugs it in. */
export interface Feature extends LiveHooks {
  routes?: Route[];
  /** Jobs and recurring tasks. */
  jobs?: Runnable[];
  /** Runs before the server listens. It may return what to call at shutdown. */
  start?(context: Context, io: LiveServer): void | Stop | Promise<void | Stop>;
  /** Replaces another feature's route, as the demo does to prepare a night first. */
  wrapRoute?(route: Route): Route;
  /** Adds what the contract does not describe, such as an HTML page, under /api. */
  extendApi?(api: FastifyInstance, context: Context): void;
}
