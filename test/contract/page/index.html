<!doctype html>
<meta charset="utf-8" />
<title>Platform contract</title>
<script type="module" src="./main.web.js"></script>
