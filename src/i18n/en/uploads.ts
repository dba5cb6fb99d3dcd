export const uploads = {
  add: 'Add a photo',
  addLabel: 'Add a photo: {{label}}',
  addHint: 'Take one or choose from your library',
  takePhoto: 'Take a photo',
  chooseFromLibrary: 'Choose from library',
  recovered:
    'Your phone closed Medivi while you were adding a photo. The photo was kept: open the form again and tap Add a photo.',
  useRecovered: 'Use the photo that was kept',
  uploading: 'Uploading… {{percent}}%',
  uploaded: 'Uploaded',
  notUploaded: 'Not uploaded',
  replace: 'Replace',
  replaceLabel: 'Replace: {{label}}',
  removeLabel: 'Remove: {{label}}',
  viewLabel: 'View: {{label}}',
  unavailable: 'Photo unavailable',
  cameraDenied:
    'Medivi cannot use the camera. Allow it in Settings, or choose a photo from your library.',
  unreadable: 'That photo could not be opened. Choose another one.',
  waitForUpload: 'Wait for the photo to finish uploading.',
}
