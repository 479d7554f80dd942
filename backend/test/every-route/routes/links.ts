import { anyone, idOf, type Rules, type Samples } from '../kit';

export const samples = {
  'GET /links/:kind/:id': async (scene) => ({
    params: { kind: 'post', ...(await idOf(scene, 'post')) },
  }),
} satisfies Partial<Samples>;

export const rules = { 'GET /links/:kind/:id': anyone() } satisfies Partial<Rules>;
