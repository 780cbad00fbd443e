import {createRoot} from 'react-dom/client';
import {installFonts} from '../fonts';
import Panel from './Panel';

installFonts();
createRoot(document.getElementById('panel') as HTMLElement).render(<Panel />);
