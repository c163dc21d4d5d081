import { useRef, useState } from 'react';
import { useSelector } from 'react-redux';
import { selectToken } from '../../../store/sessionSlice';
import { noteFault } from '../../../utils/feedback';
import { uploadPhoto } from '../../../utils/photos';

/**
 * Uploads photos one at a time, so that they arrive in the order chosen. `items` are those still
 * on their way or failed, as `{asset, progress, error}`; `onUploaded` gets each finished path.
 */
export function usePhotoUploads(onUploaded) {
  const token = useSelector(selectToken);
  const [items, setItems] = useState([]);
  const queue = useRef(Promise.resolve());

  const update = (asset, changes) =>
    setItems((all) => all.map((item) => (item.asset === asset ? { ...item, ...changes } : item)));
  const dismiss = (asset) => setItems((all) => all.filter((item) => item.asset !== asset));

  async function upload(asset) {
    try {
      onUploaded(await uploadPhoto(asset, token, (progress) => update(asset, { progress })));
      dismiss(asset);
    } catch (error) {
      noteFault(error);
      update(asset, { error });
    }
  }

  function start(asset) {
    dismiss(asset);
    setItems((all) => [...all, { asset, progress: 0 }]);
    queue.current = queue.current.then(() => upload(asset));
  }

  return { items, start, dismiss };
}
