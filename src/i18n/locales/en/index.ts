import base from './base.json';
import device from './device.json';
import editor from './editor.json';
import outline from './outline.json';
import premium from './premium.json';
import settings from './settings.json';
import sync from './sync.json';

export default { ...base, ...editor, ...sync, ...premium, ...device, ...settings, ...outline };
