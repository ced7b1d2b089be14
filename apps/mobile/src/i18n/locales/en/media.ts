export const media = {
  photo: 'Photo',
  photoPosition: 'Photo {{position}} of {{total}}',
  video: 'Video',
  picker: {
    addPhotos_one: 'Add a photo',
    addPhotos_other: 'Add photos',
    addPhotosOrVideo: 'Add photos or a video',
    library: 'Choose from library',
    photoCamera: 'Take a photo',
    videoCamera: 'Record a video',
    failed: "That couldn't be opened. Try again.",
  },
  permission: {
    camera: {
      title: 'Camera access is off',
      description:
        'To take photos and videos here, let Goodturn use the camera in Settings. You can keep writing without it.',
    },
    library: {
      title: 'Photo access is off',
      description:
        'To choose from your library, let Goodturn use your photos in Settings. You can keep writing without it.',
    },
    openSettings: 'Open Settings',
    notNow: 'Not now',
  },
  rejection: {
    videoTooLong: 'Videos can be up to 3 minutes long. Trim this one and try again.',
    videoTooLarge: 'Videos can be up to 500 MB. Trim this one and try again.',
    videoNotAlone: 'You can add photos or one video, so some were left out.',
    tooMany: "There wasn't room for all of those photos.",
    unreadable: "A file couldn't be added. It may be damaged, or your device may be full.",
  },
  field: {
    photoLimit: 'Up to {{maxCount}} photos',
    photoOrVideoLimit: 'Up to {{maxCount}} photos, or one 3-minute video',
    editHint: 'Tap a photo to describe it or change its order.',
    add: 'Add: {{name}}',
    change: 'Change: {{name}}',
    edit: 'Edit: {{name}}',
    remove: 'Remove: {{name}}',
    retry: 'Retry: {{name}}',
    moveEarlier: 'Move earlier',
    moveLater: 'Move later',
  },
  altText: {
    badge: 'ALT',
    label: 'Alt text',
    hint: "Say what it shows, for people who can't see it.",
    tooLong: 'Only the first {{limit}} characters will be kept.',
  },
  upload: {
    uploading: 'Uploading',
    failed: 'Failed',
    failedItem: '{{name}} failed to upload',
  },
  viewer: {
    position: '{{position}} of {{total}}',
    previous: 'Previous photo',
    next: 'Next photo',
    zoomIn: 'Zoom in',
    zoomOut: 'Zoom out',
    failure: {
      image: "This photo didn't load",
      video: "This video didn't play",
      description: 'Check your connection and try again.',
    },
  },
};
