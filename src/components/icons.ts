import Camera from "lucide-react-native/icons/camera";
import CameraOff from "lucide-react-native/icons/camera-off";
import Check from "lucide-react-native/icons/check";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import Clock from "lucide-react-native/icons/clock";
import Copy from "lucide-react-native/icons/copy";
import Download from "lucide-react-native/icons/download";
import HardDrive from "lucide-react-native/icons/hard-drive";
import ImageOff from "lucide-react-native/icons/image-off";
import Images from "lucide-react-native/icons/images";
import Info from "lucide-react-native/icons/info";
import Locate from "lucide-react-native/icons/locate";
import LocateFixed from "lucide-react-native/icons/locate-fixed";
import LocateOff from "lucide-react-native/icons/locate-off";
import Lock from "lucide-react-native/icons/lock";
import FoldedMap from "lucide-react-native/icons/map";
import MapPin from "lucide-react-native/icons/map-pin";
import MapPinOff from "lucide-react-native/icons/map-pin-off";
import Minus from "lucide-react-native/icons/minus";
import Pencil from "lucide-react-native/icons/pencil";
import Plus from "lucide-react-native/icons/plus";
import Scan from "lucide-react-native/icons/scan";
import Search from "lucide-react-native/icons/search";
import SearchX from "lucide-react-native/icons/search-x";
import Settings from "lucide-react-native/icons/settings";
import Share from "lucide-react-native/icons/share";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import Trash from "lucide-react-native/icons/trash";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import X from "lucide-react-native/icons/x";
import Zap from "lucide-react-native/icons/zap";
import ZapOff from "lucide-react-native/icons/zap-off";
import ZoomIn from "lucide-react-native/icons/zoom-in";

// Imported one by one, since the package's index would put every icon in the bundle.
export const ICONS = {
  camera: Camera,
  "camera-off": CameraOff,
  check: Check,
  "chevron-left": ChevronLeft,
  "chevron-right": ChevronRight,
  clock: Clock,
  copy: Copy,
  download: Download,
  "hard-drive": HardDrive,
  "image-off": ImageOff,
  images: Images,
  info: Info,
  locate: Locate,
  "locate-fixed": LocateFixed,
  "locate-off": LocateOff,
  lock: Lock,
  map: FoldedMap,
  "map-pin": MapPin,
  "map-pin-off": MapPinOff,
  minus: Minus,
  pencil: Pencil,
  plus: Plus,
  scan: Scan,
  search: Search,
  "search-x": SearchX,
  settings: Settings,
  share: Share,
  "shield-check": ShieldCheck,
  trash: Trash,
  "triangle-alert": TriangleAlert,
  x: X,
  zap: Zap,
  "zap-off": ZapOff,
  "zoom-in": ZoomIn,
};
