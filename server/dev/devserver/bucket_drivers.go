package devserver

import (
	_ "gocloud.dev/blob/fileblob" // The dev entry point keeps images on disk.
	_ "gocloud.dev/blob/memblob"  // Tests keep them in memory.
)
