import { useSelector } from 'react-redux';
import { selectTrouble } from '../store/connectionSlice';

/** False while the server is out of reach or failing, when writes are disabled. */
export const useOnline = () => !useSelector(selectTrouble);
