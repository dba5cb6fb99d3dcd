import type { uploads as english } from '../en/uploads'

export const uploads: typeof english = {
  add: 'Thêm ảnh',
  addLabel: 'Thêm ảnh: {{label}}',
  addHint: 'Chụp mới hoặc chọn từ thư viện',
  takePhoto: 'Chụp ảnh',
  chooseFromLibrary: 'Chọn từ thư viện',
  recovered:
    'Điện thoại đã đóng Medivi khi bạn đang thêm ảnh. Ảnh vẫn còn: hãy mở lại biểu mẫu và chạm Thêm ảnh.',
  useRecovered: 'Dùng ảnh đã giữ lại',
  uploading: 'Đang tải lên… {{percent}}%',
  uploaded: 'Đã tải lên',
  notUploaded: 'Chưa tải lên',
  replace: 'Đổi ảnh',
  replaceLabel: 'Đổi ảnh: {{label}}',
  removeLabel: 'Xóa: {{label}}',
  viewLabel: 'Xem: {{label}}',
  unavailable: 'Không tải được ảnh',
  cameraDenied:
    'Medivi chưa có quyền dùng máy ảnh. Hãy cho phép trong Cài đặt, hoặc chọn ảnh từ thư viện.',
  unreadable: 'Không mở được ảnh này. Vui lòng chọn ảnh khác.',
  waitForUpload: 'Vui lòng chờ ảnh tải lên xong.',
}
