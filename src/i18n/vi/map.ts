import type { map as english } from '../en/map'

export const map: typeof english = {
  mode: { nearMe: 'Gần tôi', province: 'Tỉnh, thành' },
  view: {
    zoomIn: 'Phóng to',
    zoomOut: 'Thu nhỏ',
    reset: 'Xem toàn bộ vùng tìm kiếm',
    pin: 'Ghim: {{name}}',
    cluster: '{{count}} nhà thuốc gần nhau',
  },
  location: {
    locating: 'Đang xác định vị trí của bạn…',
    denied: 'Chưa có quyền vị trí',
    disabled: 'Định vị đang tắt',
    timeout: 'Không tìm được vị trí',
    outsideVietnam: 'Bạn đang ở ngoài Việt Nam',
    fallback: 'Đã chuyển sang tìm theo tỉnh, thành.',
    settings: 'Cài đặt',
  },
  results: {
    title: 'Nhà thuốc trong {{radius}} km',
    count_one: '{{count}} nhà thuốc trong {{radius}} km',
    count_other: '{{count}} nhà thuốc trong {{radius}} km',
    partial: 'Bản đồ hiện {{shownCount}} nơi gần nhất. Cuộn để xem thêm.',
    empty: 'Không có nhà thuốc trong {{radius}} km',
    emptyHint: 'Khu vực này chưa có nơi nhận Medivi.',
    expandRadius: 'Tìm trong {{radius}} km',
    changeProvince: 'Chọn tỉnh, thành khác',
    expandList: 'Mở rộng danh sách',
    collapseList: 'Xem bản đồ',
  },
  province: {
    label: 'Tỉnh, thành phố',
    title: 'Chọn tỉnh, thành phố',
    search: 'Tìm theo tên cũ hoặc tên mới',
    formerName: 'Tỉnh {{name}} cũ',
    mergedFrom: 'Gồm {{names}}',
    noMatch: 'Không tìm thấy tỉnh, thành phố',
    noMatchHint: 'Kiểm tra lại chính tả hoặc thử tìm theo tên tỉnh.',
  },
  details: {
    title: 'Nhà thuốc',
    distanceFromUser: 'Cách bạn {{distance}}',
    distanceFromCity: 'Cách trung tâm {{city}} {{distance}}',
    address: 'Địa chỉ',
    phone: 'Điện thoại',
    acceptedMethods: 'Nhận thanh toán bằng',
    methods: {
      wallet: 'Ví Medivi',
      card: 'Thẻ y tế',
      bankCard: 'Thẻ ngân hàng',
    },
    pay: 'Thanh toán cho nhà thuốc',
  },
  picker: {
    label: 'Vị trí trên bản đồ',
    placeholder: 'Chọn trên bản đồ',
    title: 'Vị trí nhà thuốc',
    instructions:
      'Nếu đang ở nhà thuốc, hãy dùng vị trí của bạn. Bạn cũng có thể dán tọa độ hoặc kéo bản đồ.',
    useMyLocation: 'Dùng vị trí của tôi',
    locationFailed: 'Hãy dán tọa độ hoặc kéo bản đồ.',
    coordinates: 'Tọa độ',
    coordinatesHint:
      'Trong ứng dụng bản đồ, nhấn giữ vị trí rồi sao chép tọa độ.',
    nearPlace: 'Cách {{name}} {{distance}}',
    confirm: 'Dùng vị trí này',
    errors: {
      empty: 'Hãy dùng vị trí của bạn, kéo bản đồ hoặc nhập tọa độ trước.',
      unreadable: 'Nhập hai số, ví dụ 21.02850, 105.85420.',
      shortLink:
        'Liên kết này không có tọa độ. Hãy mở liên kết, nhấn giữ vị trí rồi sao chép hai số tọa độ.',
      outsideVietnam: 'Tọa độ này nằm ngoài Việt Nam.',
    },
  },
}
