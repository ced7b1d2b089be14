package httpapi

import "github.com/gin-gonic/gin"

func (h *handler) registerSocketRoutes(_ gin.IRoutes) {} // TODO
