import { getFeed } from '../services/feed/get-feed';
import { listHotVenues } from '../services/feed/hot-venues';
import { createPost } from '../services/posts/create-post';
import { getPost } from '../services/posts/find-posts';
import { setLike } from '../services/posts/likes';
import { deletePost } from '../services/posts/post-status';
import { route } from './route';

export const postRoutes = [
  route('POST /posts', ({ context, viewer, body }) => createPost(context, viewer, body)),
  route('GET /posts/:id', ({ context, viewer, params }) => getPost(context, viewer, params.id)),
  route('DELETE /posts/:id', ({ context, viewer, params }) =>
    deletePost(context, viewer, params.id),
  ),
  route('PUT /posts/:id/like', ({ context, viewer, params }) =>
    setLike(context, viewer, params.id, true),
  ),
  route('DELETE /posts/:id/like', ({ context, viewer, params }) =>
    setLike(context, viewer, params.id, false),
  ),
  route('GET /feed', ({ context, viewer, query }) => getFeed(context, viewer, query)),
  route('GET /feed/hot', ({ context, viewer, query }) => listHotVenues(context, viewer, query)),
];
