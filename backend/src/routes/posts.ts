import { getFeed } from '../services/feed/get-feed';
import { listHotVenues } from '../services/places/list-places';
import { createPost } from '../services/posts/create-post';
import { getPost } from '../services/posts/find-posts';
import { listLikers } from '../services/posts/likers';
import { setLike } from '../services/posts/likes';
import { deletePost, unnamePost } from '../services/posts/post-status';
import { withdrawPost } from '../services/posts/withdraw-post';
import { route } from './route';

export const postRoutes = [
  route('POST /posts', ({ context, viewer, body }) => createPost(context, viewer, body)),
  route('GET /posts/:id', ({ context, viewer, params }) => getPost(context, viewer, params.id)),
  route('PUT /posts/:id', ({ context, viewer, params }) => unnamePost(context, viewer, params.id)),
  route('DELETE /sent-posts/:id', ({ context, viewer, params }) =>
    withdrawPost(context, viewer, params.id),
  ),
  route('GET /posts/:id/likes', ({ context, viewer, params, query }) =>
    listLikers(context, viewer, params.id, query.cursor),
  ),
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
