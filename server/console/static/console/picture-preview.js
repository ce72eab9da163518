// Shows the chosen picture, cropped as it will be stored.

const preview = document.getElementById('picture-preview');
const storedUrl = preview.src;

document.getElementById('id_picture').addEventListener('change', (event) => {
  const [file] = event.target.files;
  preview.src = file ? URL.createObjectURL(file) : storedUrl;
});
