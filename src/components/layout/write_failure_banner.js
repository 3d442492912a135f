import {observer} from 'mobx-react-lite';
import {useStore} from '../store_context';
import {Banner} from './banner';

export const WriteFailureBanner = observer(function WriteFailureBanner({
  style,
}) {
  const {hasWriteFailed} = useStore();
  if (!hasWriteFailed) {
    return null;
  }
  return (
    <Banner
      message="Your latest changes aren’t saved yet. Try freeing up some storage."
      style={style}
    />
  );
});
