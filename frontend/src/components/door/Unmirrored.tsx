// A phone never mirrors its back camera.
export { Fragment as Unmirrored } from 'react';
