export { Fragment as ListFrame } from 'react';
