<!doctype html>
<script type="module" src="./page.web.js"></script>
